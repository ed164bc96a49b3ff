import { ImageOff } from 'lucide-react';
import { useState } from 'react';
import { Button } from './Button';
import { Dialog } from './dialogs/Dialog';
import styles from './EnlargeablePhoto.module.css';
import { EmptyState } from './Placeholders';

interface EnlargeablePhotoProps {
  label: string;
  url: string;
  onReload(): void;
}

export function EnlargeablePhoto({
  label,
  url,
  onReload,
}: EnlargeablePhotoProps) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        Icon={ImageOff}
        title={`${label} did not load`}
        message="Its link may have expired."
        action={<Button onClick={onReload}>Reload</Button>}
      />
    );
  }
  const image = (
    <img src={url} alt={label} onError={() => setHasFailed(true)} />
  );
  return (
    <figure className={styles.photo}>
      <button
        type="button"
        aria-label={`Enlarge ${label}`}
        onClick={() => setIsEnlarged(true)}
      >
        {image}
      </button>
      <figcaption>{label}</figcaption>
      {isEnlarged && (
        <Dialog title={label} isWide onClose={() => setIsEnlarged(false)}>
          <div className={styles.enlarged}>{image}</div>
        </Dialog>
      )}
    </figure>
  );
}
