import getPort from 'get-port';

/** Returns the port in the environment variable `name`, and rejects if it is invalid or in use. */
export async function readFreePort(name: string, defaultPort: number): Promise<number> {
  const value = process.env[name] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
    throw new Error(`${name} must be an integer from 1024 to 65535, received "${value}".`);
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Stop the program that uses it, or set ${name}.`);
  }
  return port;
}
