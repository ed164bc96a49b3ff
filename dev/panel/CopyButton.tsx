import { getPreviewServices } from './previewServices';

/** Fills this computer's clipboard and the preview's fake one. */
function copyText(text: string) {
  getPreviewServices()?.clipboard.setText(text);
  void navigator.clipboard.writeText(text);
}

export function CopyButton({ text, label }: { text: string; label: string }) {
  return (
    <button
      className="copy"
      aria-label={label}
      title="Copy"
      onClick={() => copyText(text)}
    >
      {text}
    </button>
  );
}
