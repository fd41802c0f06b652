/** Some HTTP clients label an absent body as a form, which the contract would refuse with 415. */
function ignoreEmptyForm(request, response, next) {
  if (request.headers["content-length"] === "0" && request.is("urlencoded")) {
    delete request.headers["content-type"];
  }
  next();
}

module.exports = { ignoreEmptyForm };
