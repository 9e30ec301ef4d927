export type SignInLink = { email: string; code: string };

/** The link in the e-mail opens the browser build, so the phone app is signed in with the code. */
export function watchSignInLinks(_onLink: (link: SignInLink) => void): () => void {
  return () => {};
}
