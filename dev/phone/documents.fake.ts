import type { Documents, PickedDocument } from '../../src/services/Documents';
import { ServiceError } from '../../src/services/ServiceError';
import type { Disk } from './disk';
import type { PhoneContext } from './PhoneContext';
import { isConfirmed, type SystemDialogs } from './systemDialogs';

interface StoredDocument {
  name: string;
  text: string;
  /** Some document providers report no size. */
  isSizeReported: boolean;
}

const getByteCount = (text: string) => new TextEncoder().encode(text).length;

function openDocument({ text, isSizeReported }: StoredDocument): PickedDocument {
  const byteCount = getByteCount(text);
  return {
    sizeBytes: isSizeReported ? byteCount : null,
    readText: async (maxBytes) => (byteCount > maxBytes ? null : text),
  };
}

/** The phone's shared storage, which survives clearing the launcher's data. */
export function createFakeDocuments(context: PhoneContext, disk: Disk, dialogs: SystemDialogs) {
  const state = context.createState('documents', { documents: [] as StoredDocument[] });

  function writeDocument(name: string, text: string, isSizeReported = true): void {
    const others = state.documents.filter((document) => document.name !== name);
    context.updateState(state, { documents: [...others, { name, text, isSizeReported }] });
  }

  const service: Documents = {
    async saveJsonDocument(fileName, text) {
      const isSaved = await dialogs.showDialog(
        {
          kind: 'saveDocument',
          layout: 'page',
          title: 'Save to Downloads',
          options: [{ answer: 'confirm', label: 'Save', detail: fileName }],
        },
        isConfirmed,
      );
      if (!isSaved) return false;
      if (disk.controls.isFull()) throw new ServiceError('STORAGE_FULL', 'The disk is full');
      writeDocument(fileName, text);
      return true;
    },

    pickDocument: () =>
      dialogs.showDialog(
        {
          kind: 'openDocument',
          layout: 'page',
          title: 'Downloads',
          message: state.documents.length === 0 ? 'No files' : undefined,
          options: state.documents.map(({ name, text }) => ({
            answer: name,
            label: name,
            detail: `${getByteCount(text)} bytes`,
          })),
        },
        (answer) => {
          const document = state.documents.find(({ name }) => name === answer);
          return document ? openDocument(document) : null;
        },
      ),
  };

  const controls = {
    listDocuments: (): readonly StoredDocument[] => state.documents,
    writeDocument,
  };

  return { service, controls };
}
