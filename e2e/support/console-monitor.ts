/** Collects the console errors and uncaught exceptions of a test's browser contexts. */
export function createConsoleMonitor() {
  const errors = [];
  const matchers = [];

  return {
    watchContext(context) {
      context.on('weberror', (webError) =>
        errors.push({ text: String(webError.error().stack), url: '' }),
      );
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push({ text: message.text(), url: message.location().url });
      });
    },

    /** Declares that the server will refuse a request, such as `(401, '/auth/signin')`. */
    allowHttpRefusal(status, pathFragment) {
      matchers.push(
        ({ text, url }) => text.includes(`status of ${status}`) && url.includes(pathFragment),
      );
    },

    allowError(pattern) {
      matchers.push(({ text }) => pattern.test(text));
    },

    listUnexpectedErrors: () =>
      errors.filter((error) => !matchers.some((matchError) => matchError(error))),
  };
}
