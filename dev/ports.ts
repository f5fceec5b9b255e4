// Ports of the development services.

export const EMULATOR_PROJECT_ID = 'demo-tern';

export const BASE_PORTS = {
  inbox: 8025,
  smtp: 8026,
  app: 8081,
  auth: 8082,
  firestore: 8083,
  firestoreWebSocket: 8084,
  functions: 8085,
  hub: 8086,
  logging: 8087,
  eventarc: 8088,
  tasks: 8089,
  media: 8090,
};

type Ports = typeof BASE_PORTS;

export interface ServiceAddresses {
  host: string;
  ports: Ports;
}

export function getPorts(portOffset: number): Ports {
  return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset])) as Ports;
}
