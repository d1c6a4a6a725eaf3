import { createMirroredStorage } from './createMirroredStorage';

const KEY = 'vaultConfig';

/** As in the Keystore, reading an absent item and removing an item need no usable key. */
function createEncryptedStore() {
  const values = new Map<string, string>();
  const assertKeyUsable = () => {
    if (!store.isKeyUsable) throw new Error('The key is unusable');
  };
  const store = {
    values,
    isKeyUsable: true,
    async getItem(key: string) {
      if (values.has(key)) assertKeyUsable();
      return values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      assertKeyUsable();
      values.set(key, value);
    },
    async removeItem(key: string) {
      values.delete(key);
    },
  };
  return store;
}

function createFixture() {
  const primary = createEncryptedStore();
  const mirror = createEncryptedStore();
  const system = { isMirrorNeeded: true };
  const isMirrorNeeded = () => system.isMirrorNeeded;
  const storage = createMirroredStorage({ primary, mirror, isMirrorNeeded });
  return { primary, mirror, system, storage };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('an item that was never written is null', async () => {
  expect(await createFixture().storage.getItem(KEY)).toBeNull();
});

test('a value that only the primary holds is read', async () => {
  const { primary, storage } = createFixture();
  await primary.setItem(KEY, 'first');

  expect(await storage.getItem(KEY)).toBe('first');
});

test('an unreadable value with no mirror copy rejects', async () => {
  const { primary, storage } = createFixture();
  await primary.setItem(KEY, 'first');
  primary.isKeyUsable = false;

  await expect(storage.getItem(KEY)).rejects.toThrow('The key is unusable');
});

describe('where the mirror is needed', () => {
  test('the primary still receives the value', async () => {
    const { primary, storage } = createFixture();
    await storage.setItem(KEY, 'first');

    expect(primary.values.get(KEY)).toBe('first');
  });

  test('a value is stored although the primary has no usable key', async () => {
    const { primary, storage } = createFixture();
    primary.isKeyUsable = false;
    await storage.setItem(KEY, 'first');

    expect(await storage.getItem(KEY)).toBe('first');
  });

  test('a value is read after the primary loses its key', async () => {
    const { primary, storage } = createFixture();
    await storage.setItem(KEY, 'first');
    primary.isKeyUsable = false;

    expect(await storage.getItem(KEY)).toBe('first');
  });

  test('an old value does not return when the primary regains its key', async () => {
    const { primary, storage } = createFixture();
    await storage.setItem(KEY, 'first');
    primary.isKeyUsable = false;
    await storage.setItem(KEY, 'second');
    primary.isKeyUsable = true;

    expect(await storage.getItem(KEY)).toBe('second');
  });

  test('a failed mirror write rejects and keeps the old value', async () => {
    const { mirror, storage } = createFixture();
    await storage.setItem(KEY, 'first');
    mirror.isKeyUsable = false;

    await expect(storage.setItem(KEY, 'second')).rejects.toThrow('The key is unusable');
    expect(await storage.getItem(KEY)).toBe('first');
  });

  test('a removed item is null', async () => {
    const { storage } = createFixture();
    await storage.setItem(KEY, 'first');
    await storage.removeItem(KEY);

    expect(await storage.getItem(KEY)).toBeNull();
  });
});

describe('where the mirror is no longer needed', () => {
  test('a value that only the mirror holds is read', async () => {
    const { mirror, system, storage } = createFixture();
    await mirror.setItem(KEY, 'first');
    system.isMirrorNeeded = false;

    expect(await storage.getItem(KEY)).toBe('first');
  });

  test('a write removes the mirror copy', async () => {
    const { mirror, system, storage } = createFixture();
    await storage.setItem(KEY, 'first');
    system.isMirrorNeeded = false;
    await storage.setItem(KEY, 'second');

    expect(mirror.values.has(KEY)).toBe(false);
  });

  test('a failed primary write rejects', async () => {
    const { primary, system, storage } = createFixture();
    system.isMirrorNeeded = false;
    primary.isKeyUsable = false;

    await expect(storage.setItem(KEY, 'first')).rejects.toThrow('The key is unusable');
  });
});
