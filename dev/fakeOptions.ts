/** The initial state of the fakes, as strings. The preview takes it from its query string; docs/architecture.md lists the names. */
export type FakeOptions = Partial<Record<string, string>>;
