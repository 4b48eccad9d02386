import type { PreviewHandle } from '../previewHandle';
import { ActionButton } from './ActionButton';
import { ChoiceControl } from './ChoiceControl';
import { ClockControl } from './ClockControl';
import { ShareControls } from './ShareControls';
import { StandInList } from './StandInList';
import { StoreControls } from './StoreControls';

const TEN_MINUTES_MS = 600_000;

export function ControlPanel({ preview, reload }: { preview: PreviewHandle; reload: () => void }) {
  const { adapters, controls } = preview;

  async function loadSampleLibrary(): Promise<void> {
    await preview.loadSampleLibrary();
    adapters.keyValueStore.set('isWelcomeComplete', 'true');
    reload();
  }

  async function resetPreview(): Promise<void> {
    if (!confirm('Delete everything that this preview has stored?')) return;
    await preview.deleteAllData();
    reload();
  }

  return (
    <>
      <div className="column">
        <section>
          <h1>Preview</h1>
          <p>The phone app’s own screens and logic, on stand-ins. No AI model runs here.</p>
          <div className="actions">
            <ActionButton label="Load sample library" isPrimary onPress={loadSampleLibrary} />
            <ActionButton label="Relaunch" onPress={reload} />
            <ActionButton label="Reset" onPress={resetPreview} />
          </div>
        </section>
        <section>
          <h2>Phone</h2>
          <ChoiceControl controls={controls} name="network" />
          <ChoiceControl controls={controls} name="download" />
          <ChoiceControl controls={controls} name="lifecycle" />
          <ChoiceControl controls={controls} name="battery" />
          <ChoiceControl controls={controls} name="storage" />
          <ChoiceControl controls={controls} name="authentication" />
          <ClockControl preview={preview} />
        </section>
        <section>
          <h2>Audio</h2>
          <ChoiceControl controls={controls} name="microphone" />
          <ChoiceControl controls={controls} name="voices" />
          <div className="actions">
            <ActionButton label="Incoming call" onPress={adapters.audioRecorder.interrupt} />
            <ActionButton
              label="Record 10 more minutes"
              onPress={() => adapters.audioRecorder.appendSilence(TEN_MINUTES_MS)}
            />
          </div>
        </section>

        <StoreControls preview={preview} />
      </div>
      <div className="column">
        <ShareControls preview={preview} />
        <StandInList />
      </div>
    </>
  );
}
