/** All that the fake device holds. Tests arrange it and read it; the modules in fakes/ act on it. */
export const phone = {};

const extras = [];

/** For a fake that keeps state of its own on the phone. `initial` returns those fields. */
export function onPhoneReset(initial) {
  extras.push(initial);
  Object.assign(phone, initial());
}

export function resetPhone() {
  Object.assign(phone, ...extras.map((initial) => initial()), {
    storage: new Map(),
    beforeStorageRead: async () => {},
    beforeStorageWrite: async () => {},
    files: new Map(),
    documents: 'file:///app-1/documents',
    isConnected: true,
    launchLink: null,
    refuses: new Set(),
    askedFor: [],
    position: { latitude: 50.08, longitude: 14.42 },
    nextPhotos: [],
    calendars: [{ id: 'home', allowsModifications: true, isDefault: true }],
    calendarEvents: [],
    banners: [],
    lastBannerTap: null,
    openedOutside: [],
    spoken: [],
    log: [],
    isSplashUp: false,
    pickerAnswer: null,
    listeners: new Set(),
  });
}

export function listen(event, listener) {
  const entry = { event, listener };
  phone.listeners.add(entry);
  return { remove: () => phone.listeners.delete(entry) };
}

export function emit(event, value) {
  for (const entry of [...phone.listeners]) if (entry.event === event) entry.listener(value);
}

export async function askFor(permission) {
  phone.askedFor.push(permission);
  return { granted: !phone.refuses.has(permission) };
}

resetPhone();
