import type { due as english } from '../en/due';

export const due: typeof english = {
  title: 'Por vaciar',
  containerCount_one: '{{count}} contenedor',
  containerCount_other: '{{count, number}} contenedores',
  empty: 'No hay nada que vaciar ahora mismo.',
  emptyHint: 'Los contenedores aparecen aquí a medida que se llenan.',
  noMatch: 'Ningún contenedor por vaciar coincide',
  routeAll: 'Crear ruta',
  openRoute: 'Abrir ruta',
  plans: 'Planes',
  sections: {
    unconfirmed: {
      title: 'Revisa estos',
      hint: 'Constan como recogidos, pero el sensor no los ha visto vaciarse.',
    },
    notDue: { title: 'No hace falta vaciarlos', hint: 'Otros contenedores que coinciden con tu búsqueda.' },
  },
  row: {
    fill: 'lleno al {{percent}}',
    age: 'medido {{age}}',
    distance: 'a {{distance}}',
    alerts: 'alertas: {{alerts}}',
    oldReading: 'Lectura antigua',
    otherCrew: 'Otra cuadrilla',
  },
  filters: {
    title: 'Filtros',
    search: 'Buscar',
    stream: 'Tipo de residuo',
    team: 'Zona del equipo',
    alertType: 'Tipo de alerta',
    allZones: 'Todas las zonas',
    anyAlert: 'Cualquiera',
    clear: 'Quitar filtros',
    remove: 'Quitar el filtro {{name}}',
    show_one: 'Ver {{count}} contenedor',
    show_other: 'Ver {{count, number}} contenedores',
  },
  location: {
    enable: 'Activa la ubicación para ver distancias',
    approximate: 'Activa la ubicación precisa para detectar la llegada',
    searching: 'Esperando la posición GPS',
  },
  shift: {
    label: 'En turno',
    live: 'Alertas al instante',
    delayed: 'Alertas con demora',
    location_unavailable: 'En turno necesita acceso a tu ubicación.',
    failed: 'No se pudo activar En turno. Inténtalo de nuevo.',
  },
};
