import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../src/infrastructure/platform/atlas-services';
import type { MapCommand, MapEvent } from '../../src/infrastructure/platform/map-messages';

/** `map` records the commands that the app sends, and sends events as the newest page would. */
export function createFakeAtlasServices() {
  const commands: MapCommand[] = [];
  const mountedProps: MapViewProps[] = [];

  const map = {
    getLastCommand: <Type extends MapCommand['type']>(type: Type) =>
      commands.findLast((command) => command.type === type) as
        Extract<MapCommand, { type: Type }> | undefined,
    clearCommands: () => void commands.splice(0),
    sendEvent: (event: MapEvent) => mountedProps.at(-1)?.onMessage(JSON.stringify(event)),
    failLoading: () => mountedProps.at(-1)?.onError(),
  };

  function MapView(props: MapViewProps) {
    const { ref, label, onMessage } = props;
    const sendReady = useEffectEvent(() => onMessage(JSON.stringify({ type: 'ready' })));
    useImperativeHandle(
      ref,
      () => ({ postMessage: (data) => commands.push(JSON.parse(data)) }),
      [],
    );
    useEffect(() => {
      mountedProps.push(props);
      return () => void mountedProps.splice(mountedProps.indexOf(props), 1);
    });
    useEffect(() => sendReady(), []);
    return <View accessible aria-label={label} />;
  }

  return { MapView, map };
}
