interface ToggleChange {
  /** Identifies the toggled value, such as `follow:RIDER_ID`. */
  key: string;
  requestedValue: boolean;
  /** Called each time the displayed value must flip, for a rollback too. */
  updateCache: (value: boolean) => void;
  sendRequest: (value: boolean) => Promise<void>;
  /** Called once, after the last request for `key`. */
  onSettled: (confirmedValue: boolean) => void;
}

/** The latest requested value by key. An entry exists while a request for that key is in flight. */
const requestedValues = new Map<string, boolean>();

/**
 * Updates the cache at once, then sends one request at a time until the server has the latest requested
 * value. On failure it rolls back to the last value that the server confirmed, and rejects.
 */
export async function submitToggleChange(change: ToggleChange): Promise<void> {
  const { key, requestedValue } = change;

  function displayValue(value: boolean) {
    if (requestedValues.get(key) === value) return;
    requestedValues.set(key, value);
    change.updateCache(value);
  }

  const isRequestInFlight = requestedValues.has(key);
  displayValue(requestedValue);
  if (isRequestInFlight) return;

  let confirmedValue = !requestedValue;
  try {
    while (requestedValues.get(key) !== confirmedValue) {
      await change.sendRequest(!confirmedValue);
      confirmedValue = !confirmedValue;
    }
  } finally {
    displayValue(confirmedValue);
    requestedValues.delete(key);
    change.onSettled(confirmedValue);
  }
}
