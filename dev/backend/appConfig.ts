/** The response of `GET <backend>/app-config`, from which the app's dev entry builds its services. */
export interface DevAppConfig {
  projectId: string;
  firestoreHost: string;
  firestorePort: number;
  authUrl: string;
  /** The base to which a function's name is appended. */
  functionsUrl: string;
  /** A custom token to sign in with at the first launch. */
  autoSignInToken: string | null;
  initialPath: string | null;
}
