import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ErrorBoundary } from './error-boundary';
import { scrubBreadcrumb, scrubEvent } from './event-scrubber';
import { initializeMonitoring } from './monitoring';

jest.mock('@sentry/react-native', () => ({
  ...jest.requireActual('@sentry/react-native'),
  init: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

describe('initializeMonitoring', () => {
  it('does not start Sentry without a DSN', () => {
    initializeMonitoring('');

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('passes every event and breadcrumb through the scrubber', () => {
    initializeMonitoring('https://key@sentry.example/1');

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({
        beforeSend: scrubEvent,
        beforeBreadcrumb: scrubBreadcrumb,
        enableNative: false,
      }),
    );
  });
});

describe('scrubEvent', () => {
  const frame = { function: 'renderStory', filename: 'app:///index.bundle', lineno: 12 };
  const event: Sentry.ErrorEvent = {
    type: undefined,
    message: 'PRIVATE transcript',
    transaction: '/person/new?displayName=PRIVATE',
    user: { email: 'PRIVATE@example.com' },
    request: {
      url: 'https://api.example/files/1?signature=PRIVATE',
      headers: { Authorization: 'Bearer PRIVATE' },
    },
    extra: { code: 'PRIVATE' },
    tags: { family: 'PRIVATE' },
    contexts: {
      device: { name: 'PRIVATE’s iPhone', model: 'iPhone17,1' },
      story: { title: 'PRIVATE' },
    },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'Cannot read PRIVATE',
          mechanism: { type: 'generic', data: { handler: 'PRIVATE' } },
          stacktrace: { frames: [{ ...frame, vars: { name: 'PRIVATE' } }] },
        },
      ],
    },
    breadcrumbs: [
      { category: 'console', message: 'PRIVATE', data: { arguments: ['PRIVATE'] } },
      { category: 'xhr', data: { url: 'https://PRIVATE.example/files/PRIVATE?q=PRIVATE#PRIVATE' } },
    ],
  };

  it('removes user data from every field', () => {
    expect(JSON.stringify(scrubEvent(event))).not.toContain('PRIVATE');
  });

  it("keeps the exception's type and stack", () => {
    expect(scrubEvent(event).exception?.values).toMatchObject([
      { type: 'TypeError', stacktrace: { frames: [frame] } },
    ]);
  });
});

describe('scrubBreadcrumb', () => {
  it("keeps a request's method, route and status", () => {
    const data = {
      method: 'GET',
      status_code: 500,
      url: 'https://api.example/families/7f3c/tree?q=Ada',
    };

    expect(scrubBreadcrumb({ category: 'xhr', data }).data).toEqual({
      method: 'GET',
      status_code: 500,
      url: '/families/*/tree',
    });
  });
});

describe('ErrorBoundary', () => {
  it('mounts its children again on request', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let isFailing = true;
    function UnstableScreen() {
      if (isFailing) throw new Error('Rendering failed');
      return <Text>Recovered</Text>;
    }
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ErrorBoundary>
          <UnstableScreen />
        </ErrorBoundary>
      </SafeAreaInsetsContext>,
    );

    isFailing = false;
    fireEvent.press(screen.getByRole('button', { name: 'Open Oftentold again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
