# The archive is the same for every architecture.
FROM --platform=$BUILDPLATFORM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run package -- --output-file /release.tar.gz \
  && tar --extract --file /release.tar.gz --directory /

# Bookworm's pg_dump has version 15, as the database in compose.yaml.
FROM node:24-bookworm-slim
RUN apt-get update && apt-get install --yes --no-install-recommends postgresql-client \
  && rm -r /var/lib/apt/lists/* \
  && install --directory --owner node --mode 700 /var/lib/backups /var/lib/connector
WORKDIR /app
ENV NODE_ENV=production
COPY --from=build /smart-device-control .
RUN npm ci && npm cache clean --force
USER node
EXPOSE 8080 8443 8883
# With HTTPS_PORT, PORT only redirects, and the certificate does not name the loopback address.
HEALTHCHECK CMD ["node", "-e", "const { HTTPS_PORT, PORT } = process.env; require(HTTPS_PORT ? 'https' : 'http').get({ host: '127.0.0.1', port: HTTPS_PORT || PORT || 8080, path: '/api/health', rejectUnauthorized: false }, ({ statusCode }) => process.exit(statusCode === 200 ? 0 : 1))"]
CMD ["node", "--max-semi-space-size=16", "apps/server/dist/main.js"]
