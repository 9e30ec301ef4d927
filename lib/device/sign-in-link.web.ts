import type { SignInLink } from './sign-in-link';

/** Takes the link out of the address, so that its code stays out of the history. */
function takeLink(url: string): SignInLink | null {
  const fragment = new URLSearchParams(new URL(url).hash.slice(1));
  const [email, code] = [fragment.get('email'), fragment.get('code')];
  if (!email || !code) return null;
  history.replaceState(history.state, '', location.pathname);
  return { email, code };
}

// Read before the router starts, since it rewrites the address.
let opening = takeLink(location.href);

export function watchSignInLinks(onLink: (link: SignInLink) => void): () => void {
  if (opening) onLink(opening);
  opening = null;
  function onHashChange({ newURL }: HashChangeEvent): void {
    const link = takeLink(newURL);
    if (link) onLink(link);
  }
  window.addEventListener('hashchange', onHashChange);
  return () => window.removeEventListener('hashchange', onHashChange);
}
