import type { Session } from '../../src/core/openSession';

export async function installModels(_session: Session): Promise<void> {}
