export const FORM_STEPS = ['details', 'id_photo', 'selfie', 'review'] as const;

export type FormStep = (typeof FORM_STEPS)[number];

export type PhotoKind = Extract<FormStep, 'id_photo' | 'selfie'>;
