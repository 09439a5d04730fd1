type UrlListener = (event: { url: string }) => void;

const listeners = new Set<UrlListener>();
let latestUrl: string | null = null;

/** Like the native module, it holds the latest link until cleared and does not buffer events. */
export const linkingMock = {
  createURL: (path: string) => `potright://${path}`,
  openURL: jest.fn(async () => true),
  getLinkingURL: () => latestUrl,
  clearInitialURL: () => {
    latestUrl = null;
  },
  addEventListener: (_type: string, listener: UrlListener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function deliverSystemLink(url: string): void {
  latestUrl = url;
  listeners.forEach((listener) => listener({ url }));
}
