// Queries, lists and navigators update on timers. A real timer would fire outside act, or keep the
// worker alive after its test. Fake timers advance in waitFor and findBy, or when a test says so.
beforeEach(() => jest.useFakeTimers());
