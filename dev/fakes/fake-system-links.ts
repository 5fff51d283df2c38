import type { SystemLinks } from '@/lib/services';

export type OpenedLink =
  | { kind: 'settings' }
  | { kind: 'maps'; address: string }
  | { kind: 'dialer'; phoneNumber: string };

export interface FakeSystemLinks extends SystemLinks {
  openedLinks: OpenedLink[];
}

export function createFakeSystemLinks(onOpen?: () => void): FakeSystemLinks {
  const openedLinks: OpenedLink[] = [];

  async function recordLink(link: OpenedLink): Promise<void> {
    openedLinks.push(link);
    onOpen?.();
  }

  return {
    openedLinks,
    openSettings: () => recordLink({ kind: 'settings' }),
    openMaps: (address) => recordLink({ kind: 'maps', address }),
    dialNumber: (phoneNumber) => recordLink({ kind: 'dialer', phoneNumber }),
  };
}
