// Android resolves platformIdentity.android.ts. Google's native module is not linked on iOS, where
// importing it throws.
export { appleIdentity as platformIdentity } from './appleIdentity';
