import type { Session } from '../../src/core/openSession';
import type { Controls } from '../controls';
import { installModels } from './installModels';

export async function loadSampleLibrary(session: Session, _controls: Controls): Promise<void> {
  await installModels(session);
}
