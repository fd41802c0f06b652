const cors = require("cors");
const express = require("express");
const { createApp } = require("../app");

/** Wraps the real application with the CORS headers that the browser preview needs. */
function createPreviewApp(context) {
  const allowLocalOrigins = cors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    exposedHeaders: ["Content-Disposition"],
    maxAge: 600,
  });
  return express().use(allowLocalOrigins, createApp(context));
}

module.exports = { createPreviewApp };
