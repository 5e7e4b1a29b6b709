/**
 * A response body that is sent as it is, so the route's schema neither checks nor strips it. It is
 * for a large response that PostgreSQL builds, which takes longer to parse and serialize than to query.
 */
export class SerializedJson {
  constructor(readonly text: string) {}
}
