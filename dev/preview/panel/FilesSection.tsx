import type { ChangeEvent } from 'react';

import { Section, type PhoneSectionProps } from './controls';

const JSON_URI_PREFIX = 'data:application/json,';

export function FilesSection({ phone }: PhoneSectionProps) {
  async function handleUpload({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    // Unlike `file.text()`, this keeps a byte-order mark, as the phone does.
    const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
    if (file) phone.documents.writeDocument(file.name, decoder.decode(await file.arrayBuffer()));
    target.value = '';
  }

  return (
    <Section title="Files" glyph="FolderOpen">
      <p>The phone’s Downloads, where backups are saved and opened.</p>
      {phone.documents.listDocuments().map(({ name, text }) => (
        <a key={name} download={name} href={JSON_URI_PREFIX + encodeURIComponent(text)}>
          {name}
        </a>
      ))}
      <input
        type="file"
        aria-label="Copy a file to the phone"
        onChange={(event) => void handleUpload(event)}
      />
    </Section>
  );
}
