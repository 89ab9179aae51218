/** The operator's public Notion integration. */
export interface NotionSettings {
  /** The origin of Notion's API and of its OAuth page, without a trailing slash. */
  apiUrl: string;
  clientId: string;
  clientSecret: string;
  /**
   * The public address of Cuebook's own API, without a trailing slash. The integration's redirect
   * URI is `<publicApiUrl>/notion/callback`.
   */
  publicApiUrl: string;
  /** The URL protocols, such as `cuebook:`, to which the OAuth callback may return. */
  returnProtocols: string[];
}
