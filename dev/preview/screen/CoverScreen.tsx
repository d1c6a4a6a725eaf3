import type { ReactNode } from 'react';

interface CoverScreenProps {
  icon: ReactNode;
  title: string;
  detail?: string;
  actionLabel: string;
  onAction: () => void;
}

export function CoverScreen({ icon, title, detail, actionLabel, onAction }: CoverScreenProps) {
  return (
    <section className="system-layer cover-screen" aria-label={title}>
      {icon}
      <h2>{title}</h2>
      {detail && <p>{detail}</p>}
      <button className="filled-button" onClick={onAction}>
        {actionLabel}
      </button>
    </section>
  );
}
