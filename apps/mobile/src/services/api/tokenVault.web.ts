// A browser has no keychain. The content policy keeps other people's scripts off this origin.
const KEY = 'steadwell-access-token';

// Read once: a tab must never send one account's records with a token that another tab has stored since.
let tabToken = localStorage.getItem(KEY);

// Another tab has signed in or out, so what this one holds in memory is no longer what is stored.
window.addEventListener('storage', ({ key }) => key === KEY && location.reload());

export async function readToken(): Promise<string | null> {
  return tabToken;
}

export async function writeToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
  tabToken = token;
}

export async function eraseToken(): Promise<void> {
  localStorage.removeItem(KEY);
  tabToken = null;
}
