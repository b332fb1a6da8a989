/** The backend's public settings. */
export interface AppConfig {
  contactEmail: string;
  /** The origin of shared links. */
  publicUrl: string;
  /** A label that the app shows above all community data. */
  notice: string | null;
  /** The web client id, or null if Google sign-in is not configured. */
  googleClientId: string | null;
  hasAppleSignIn: boolean;
}
