/** The HTTP request for an endpoint of the contract, such as `GET /posts/:id`. */
export function requestFor(key, { params = {}, query, body, token, headers } = {}) {
  const [method, pattern] = key.split(' ');
  return {
    method,
    url: `/api${pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))}`,
    query,
    payload: body,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
  };
}
