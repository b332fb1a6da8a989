/** The backend's public settings. */
export interface AppConfig {
  contactEmail: string;
  /** The origin of shared links. */
  publicUrl: string;
  /** A label that the app shows above all community data. */
  notice: string | null;
}
