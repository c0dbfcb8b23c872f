import { PURCHASE_OUTCOMES } from '../standIns/billing.js';
import { readDevSetting, writeDevSetting } from './devSettings.js';

const PERMISSION_STATES = ['granted', 'denied', 'blocked', 'unavailable'];

const createReloadHandler = action => async event => {
  await action(event);
  location.reload();
};

function Select({ label, options, defaultValue, onChange }) {
  return (
    <label>
      {label}
      <select defaultValue={defaultValue} onChange={event => onChange(event.target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function PermissionSelect({ label, name }) {
  return (
    <Select
      label={label}
      options={PERMISSION_STATES}
      defaultValue={readDevSetting(name)}
      onChange={value => writeDevSetting(name, value)}
    />
  );
}

export function DevControls({ billingControls, billingState, loadSampleData }) {
  return (
    <details open={matchMedia('(min-width: 1000px)').matches}>
      <summary>Dev controls</summary>
      <Select
        label="Purchase outcome"
        options={PURCHASE_OUTCOMES}
        defaultValue={billingState.purchaseOutcome}
        onChange={billingControls.setPurchaseOutcome}
      />
      <label>
        Store unreachable
        <input
          type="checkbox"
          defaultChecked={billingState.isUnreachable}
          onChange={createReloadHandler(event => billingControls.setUnreachable(event.target.checked))}
        />
      </label>
      <button onClick={createReloadHandler(billingControls.expireSubscription)}>
        Expire the subscription
      </button>
      <button onClick={billingControls.addRestorablePurchase}>Add a purchase to restore</button>
      <PermissionSelect label="Camera permission" name="cameraPermission" />
      <PermissionSelect label="Library permission" name="libraryPermission" />
      <Select
        label="Text scale"
        options={[1, 1.5, 2]}
        defaultValue={readDevSetting('fontScale')}
        onChange={createReloadHandler(value => writeDevSetting('fontScale', Number(value)))}
      />
      <button onClick={createReloadHandler(loadSampleData)}>Load sample data</button>
    </details>
  );
}
