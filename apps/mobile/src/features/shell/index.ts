export { CrashScreen } from './crash-screen';
export { NotFoundScreen } from './not-found-screen';
export { RootLayout } from './root-layout';
export { SignedInLayout } from './signed-in-layout';
export { TabsLayout } from './tabs-layout';
