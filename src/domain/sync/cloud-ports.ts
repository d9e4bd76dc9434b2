export type CloudPorts = object;
