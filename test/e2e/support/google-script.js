/* global window, document */

// Stands in for Google's sign-in script. The test exposes `signGoogleIdToken`.
window.google = {
  accounts: {
    id: {
      initialize(configuration) {
        this.configuration = configuration;
      },
      renderButton(parent, { width }) {
        const button = document.createElement('button');
        button.textContent = 'Sign in with Google';
        Object.assign(button.style, { width: `${width}px`, height: '40px' });
        button.onclick = async () => {
          const { client_id: aud, nonce, callback } = this.configuration;
          callback({
            credential: await window.signGoogleIdToken({ aud, nonce }),
            select_by: 'btn',
          });
        };
        parent.replaceChildren(button);
      },
    },
  },
};
