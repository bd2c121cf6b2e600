import { AppState, Platform } from 'react-native';
import { waitForDelay } from '../promises';

/** The request can fail before the prompt has appeared. */
const PROMPT_APPEARANCE_DELAY_MS = 1000;

function waitForActiveState(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * iOS asks for Local Network access at the first request, and fails that request without waiting
 * for the answer. The permission has no API, but the app is `inactive` while the prompt is open.
 */
export async function retryAfterLocalNetworkPrompt<Result>(
  sendRequest: () => Promise<Result>,
  isNetworkError: (error: unknown) => boolean,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (Platform.OS !== 'ios' || !isNetworkError(error)) throw error;
    if (AppState.currentState !== 'inactive') await waitForDelay(PROMPT_APPEARANCE_DELAY_MS);
    if (AppState.currentState !== 'inactive') throw error;
    await waitForActiveState();
    return sendRequest();
  }
}
