import { act, renderHook } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { buildPostLink } from './post-link';
import { usePendingPostLink } from './use-pending-post-link';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));

const POST_ID = '0b9d6c1e-5f0a-4c55-9a51-2f6f5d0c7e11';

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(addEventListener).mockReturnValue({ remove: jest.fn() });
});

function launchApp(launchUrl: string | null, isSignedIn: boolean) {
  jest.mocked(getLinkingURL).mockReturnValue(launchUrl);
  const { rerender: setSignedIn } = renderHook(usePendingPostLink, { initialProps: isSignedIn });
  return setSignedIn;
}

test('a link received during sign-in opens afterwards', () => {
  const setSignedIn = launchApp(null, false);
  const [, handleUrl] = jest.mocked(addEventListener).mock.lastCall;
  act(() => handleUrl({ url: buildPostLink(POST_ID) }));
  expect(router.push).not.toHaveBeenCalled();

  setSignedIn(true);
  expect(router.push).toHaveBeenCalledWith(`/post/${POST_ID}`, { withAnchor: true });
});

test('a launch link does not open again at the next sign-in', () => {
  const setSignedIn = launchApp(buildPostLink(POST_ID), false);
  for (const isSignedIn of [true, false, true]) setSignedIn(isSignedIn);
  expect(router.push).toHaveBeenCalledTimes(1);
});

test('a launch link is left to the router when already signed in', () => {
  launchApp(buildPostLink(POST_ID), true);
  expect(router.push).not.toHaveBeenCalled();
});
