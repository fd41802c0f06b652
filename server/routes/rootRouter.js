const fs = require("node:fs");
const { Router } = require("express");

function createRootRouter(context) {
  const router = Router();
  for (const fileName of fs.readdirSync(__dirname)) {
    if (!fileName.endsWith("Router.js") || fileName === "rootRouter.js") continue;
    const [createRouter] = Object.values(require(`./${fileName}`));
    const resourceRouter = createRouter(context);
    // "/listings/map" must not match "/listings/:id", whichever router is mounted first.
    resourceRouter.param("id", (request, response, next) =>
      next("id" in request.openapi.pathParams ? undefined : "route"),
    );
    router.use(resourceRouter);
  }
  return router;
}

module.exports = { createRootRouter };
