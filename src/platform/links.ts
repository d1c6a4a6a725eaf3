import type { Links } from '../services/Links';
import { NativeLinks } from '../specs/NativeLinks';
import { callNative } from './callNative';

export const links: Links = {
  findHandlers: (uri) => callNative(() => NativeLinks.findHandlers(uri)),
  openLink: (uri, packageName) => callNative(() => NativeLinks.openLink(uri, packageName ?? null)),
  placeCall: (phoneNumber) => callNative(() => NativeLinks.placeCall(phoneNumber)),
  openDialer: (phoneNumber) => callNative(() => NativeLinks.openDialer(phoneNumber)),
};
