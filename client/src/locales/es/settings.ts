import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  role: {
    collector: 'Recolector',
    supervisor: 'Supervisor',
  },
  plansHint: 'Rutas y avance de las cuadrillas',
  unsentCount_one: '{{count}} elemento sin enviar',
  unsentCount_other: '{{count}} elementos sin enviar',
  notifications: 'Notificaciones',
  notificationsOn: 'Permitidas',
  notificationsOff: 'Sin permiso',
  notificationsOnHint: 'Fuera de turno pueden llegar tarde.',
  notificationsOffHint: 'Las alertas siguen apareciendo en la pestaña Alertas.',
  allowNotifications: 'Permitir',
  units: 'Unidades',
  unitSystem: {
    metric: 'Métricas',
    us: 'EE. UU.',
  },
  unitExamples: {
    metric: 'km, L, °C',
    us: 'mi, gal, °F',
  },
  navigation: 'Aplicación de navegación',
  navigationApp: {
    google: 'Google Maps',
    apple: 'Apple Maps',
    waze: 'Waze',
    other: 'Otra',
  },
  changePassword: 'Cambiar contraseña',
  currentPassword: 'Contraseña actual',
  currentPasswordRequired: 'Escribe tu contraseña actual.',
  currentPasswordWrong: 'Esta no es tu contraseña actual.',
  newPassword: 'Contraseña nueva',
  newPasswordHint: 'Al menos {{min}} caracteres. Se cerrará la sesión en tus otros dispositivos.',
  newPasswordInvalid: 'Usa entre {{min}} y {{max}} caracteres.',
  passwordOffline: 'Para cambiar la contraseña necesitas conexión.',
  passwordChanged: 'Contraseña cambiada',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Necesitarás conexión para volver a iniciar sesión.',
  signOutQueued_one:
    'Hay {{count}} elemento sin enviar. Se queda en este teléfono hasta que vuelvas a iniciar sesión en él.',
  signOutQueued_other:
    'Hay {{count}} elementos sin enviar. Se quedan en este teléfono hasta que vuelvas a iniciar sesión en él.',
};
