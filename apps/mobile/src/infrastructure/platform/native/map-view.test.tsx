import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapViewHandle } from '../atlas-services';
import { NativeMapView } from './map-view';

const FILE_URI = 'file:///cache/map.html';
const mockDownloadAsset = jest.fn();
const mockPostMessage = jest.fn();

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) },
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} />;
    },
  };
});

function renderMapView() {
  const props = { ref: createRef<MapViewHandle>(), onMessage: jest.fn(), onError: jest.fn() };
  render(<NativeMapView label="Map" {...props} />);
  return props;
}

beforeEach(() => mockDownloadAsset.mockResolvedValue({ localUri: FILE_URI }));

it('loads the bundled file and allows no other origin', async () => {
  renderMapView();

  expect((await screen.findByLabelText('Map')).props).toMatchObject({
    source: { uri: FILE_URI },
    originWhitelist: ['file://*'],
    allowingReadAccessToURL: FILE_URI,
  });
});

it('posts a command to the page', async () => {
  const { ref } = renderMapView();
  await screen.findByLabelText('Map');

  ref.current?.postMessage('{"type":"zoom","delta":1}');

  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"zoom","delta":1}');
});

it('passes on an event of the page', async () => {
  const { onMessage } = renderMapView();

  (await screen.findByLabelText('Map')).props.onMessage({
    nativeEvent: { data: '{"type":"ready"}' },
  });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it('replaces the web view when its process ends', async () => {
  renderMapView();
  const firstWebView = await screen.findByLabelText('Map');

  act(() => firstWebView.props.onRenderProcessGone());

  expect(screen.getByLabelText('Map')).not.toBe(firstWebView);
});

it('reports an asset that cannot be read', async () => {
  mockDownloadAsset.mockRejectedValue(new Error('ENOSPC'));

  const { onError } = renderMapView();

  await waitFor(() => expect(onError).toHaveBeenCalled());
});
