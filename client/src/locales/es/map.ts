import type { map as english } from '../en/map';

export const map: typeof english = {
  title: 'Mapa',
  inView_one: '{{formattedCount}} contenedor a la vista',
  inView_other: '{{formattedCount}} contenedores a la vista',
  summary: 'Contenedores a la vista',
  tile: '{{label}}: {{formattedCount}}',
  tileLabel: {
    ok: 'Bien',
    due: 'Por vaciar',
    overflow: 'Desborde',
    offline: 'Sin señal',
    trash: 'Basura',
    recycling: 'Reciclaje',
  },
  showAll: 'Mostrar todos los contenedores',
  showMyPosition: 'Mostrar mi posición',
  cluster: '{{count}} contenedores, el más urgente: {{status}}',
  sameSpot: '{{count}} contenedores aquí',
  noKeyTitle: 'El mapa no está configurado',
  noKeyMessage:
    'Esta versión de la aplicación no tiene clave de mapa. Avisa a tu equipo de informática; todo lo demás funciona sin ella.',
  emptyTitle: 'Aún no hay contenedores',
  emptyMessage: 'Aparecerán aquí cuando tu organización conecte su plataforma de sensores.',
};
