import { useStoredValue } from '../../infrastructure/storage/use-stored-value';

const STORAGE_KEY = 'uploads.isWifiOnly';

interface WifiOnlySetting {
  /** Undefined until the stored value has been read. */
  isWifiOnly: boolean | undefined;
  setIsWifiOnly(isWifiOnly: boolean): void;
}

export function useWifiOnlySetting(): WifiOnlySetting {
  const { value, setValue } = useStoredValue(STORAGE_KEY);
  return {
    isWifiOnly: value === undefined ? undefined : value === 'true',
    setIsWifiOnly: (isWifiOnly) => setValue(String(isWifiOnly)),
  };
}
