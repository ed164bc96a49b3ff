/** The values of `data-tone` that theme.css defines. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';
