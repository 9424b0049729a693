const untouched = () => ({ access: false, userAllows: true, events: [], opened: 0, writesLeft: Infinity });

/** An iCloud calendar, which outlives the app's data. Once `writesLeft` runs out, an event is made but the call fails. */
export const phoneCalendar = untouched();

let lastId = 0;

export const systemCalendar = {
  available: true,
  shared: true,
  hasAccess: async () => phoneCalendar.access,
  requestAccess: async () => (phoneCalendar.access = phoneCalendar.userAllows),
  async open() {
    phoneCalendar.opened++;
    return {
      id: 'ours',
      events: [...phoneCalendar.events],
      async add(event) {
        phoneCalendar.events.push({ id: `event-${++lastId}`, ...event });
        if (--phoneCalendar.writesLeft <= 0) throw new Error('The calendar stopped answering');
      },
      async remove(eventId) {
        phoneCalendar.events = phoneCalendar.events.filter(({ id }) => id !== eventId);
      },
    };
  },
  async clear(_now, _knownId, isOwn) {
    phoneCalendar.events = phoneCalendar.events.filter((event) => !isOwn(event));
  },
};

export function resetCalendar() {
  Object.assign(phoneCalendar, untouched());
}
