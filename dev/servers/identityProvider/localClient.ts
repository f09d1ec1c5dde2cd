/** The one client that the local identity provider knows. */
export const LOCAL_CLIENT = { clientId: 'lanyard', clientSecret: 'local-secret' };
