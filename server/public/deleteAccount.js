const steps = document.querySelector('#steps');
const deleteButton = document.querySelector('#delete');

function show(step) {
  for (const part of steps.querySelectorAll('[data-step]')) {
    part.hidden = !part.dataset.step.split(' ').includes(step);
  }
}

function leaveToSignIn() {
  const state = crypto.randomUUID();
  sessionStorage.setItem('signInState', state);
  const query = new URLSearchParams({
    client_id: steps.dataset.clientId,
    redirect_uri: `${location.origin}/delete-account`,
    response_type: 'id_token',
    scope: 'openid',
    prompt: 'select_account',
    nonce: crypto.randomUUID(),
    state,
  });
  location.assign(`${steps.dataset.url}?${query}`);
}

/** Gives the ID token that sign-in sent back, if this tab asked for it, and keeps it out of history. */
function takeIdToken() {
  const reply = new URLSearchParams(location.hash.slice(1));
  const state = sessionStorage.getItem('signInState');
  sessionStorage.removeItem('signInState');
  history.replaceState(null, '', location.pathname);
  return state && reply.get('state') === state ? reply.get('id_token') : null;
}

/** Gives the step to show next. */
async function deleteAccount(idToken) {
  const signIn = await fetch('/auth/google', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ idToken }),
  });
  if (!signIn.ok) return signIn.status === 401 ? 'signInFailed' : 'deleteFailed';

  const { token, hasBackup } = await signIn.json();
  const headers = { Authorization: `Bearer ${token}` };
  const deletion = await fetch('/account', { method: 'DELETE', headers });
  if (deletion.status !== 204) return 'deleteFailed';
  return hasBackup ? 'deleted' : 'noBackup';
}

document.querySelector('#sign-in').addEventListener('click', leaveToSignIn);

if (location.hash) {
  const idToken = takeIdToken();
  show(idToken ? 'confirm' : 'signInFailed');
  deleteButton.addEventListener('click', async () => {
    deleteButton.disabled = true;
    show(await deleteAccount(idToken).catch(() => 'deleteFailed'));
    deleteButton.disabled = false;
  });
}
