/** Logs each request by its route template: paths, queries and headers can hold secrets. */
function logRequests({ logger }) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      logger.info(
        {
          method: request.method,
          route: request.openapi?.openApiRoute ?? request.baseUrl,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
          userId: request.viewer?.id,
        },
        "Request completed",
      );
    });
    next();
  };
}

module.exports = { logRequests };
