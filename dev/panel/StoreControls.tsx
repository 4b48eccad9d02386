import type { PreviewHandle } from '../previewHandle';
import { ActionButton } from './ActionButton';
import { ChoiceControl } from './ChoiceControl';

export function StoreControls({ preview }: { preview: PreviewHandle }) {
  const store = preview.adapters.purchaseGateway;
  return (
    <section>
      <h2>App store</h2>
      <ChoiceControl controls={preview.controls} name="store" />
      <div className="actions">
        <ActionButton label="Approve deferred" onPress={store.approvePendingPurchases} />
        <ActionButton label="Refund all" onPress={store.refundPurchases} />
        <ActionButton label="Expired pass" onPress={store.grantExpiredPass} />
        <ActionButton label="Permanent Pro" onPress={store.grantPermanent} />
        <ActionButton
          label="Family shared Pro"
          onPress={() => store.grantPermanent({ isFamilyShared: true })}
        />
      </div>
      <p>The app sees account changes at its next launch or restore.</p>
    </section>
  );
}
