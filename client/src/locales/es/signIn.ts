import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  tagline: 'Qué hay que vaciar, al momento.',
  email: 'Correo electrónico',
  emailPlaceholder: 'nombre@ciudad.gob',
  emailRequired: 'Escribe tu correo del trabajo.',
  password: 'Contraseña',
  passwordRequired: 'Escribe tu contraseña.',
  submit: 'Iniciar sesión',
  useSso: 'Usar inicio de sesión único',
  failure: {
    wrong_credentials: 'Correo o contraseña incorrectos',
    account_disabled: 'Tu cuenta está desactivada',
    offline: 'Para iniciar sesión hace falta conexión.',
    rate_limited: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
    sso_not_configured: 'Este correo no tiene inicio de sesión único. Usa tu contraseña.',
    sso_refused: 'Esta cuenta no tiene acceso a Fillway. Consulta a tu supervisor.',
    failed: 'No se pudo iniciar sesión. Inténtalo de nuevo en un momento.',
  },
};
