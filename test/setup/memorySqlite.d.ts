import type { OpenMemoryDatabase } from '../fakes/sqlDriver';

export function loadMemorySqlite(): Promise<OpenMemoryDatabase>;
