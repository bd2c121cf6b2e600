FROM node:24-bookworm-slim AS source
WORKDIR /app
COPY . .

FROM source AS build
RUN npm ci && npm run build

FROM source AS runtime-dependencies
RUN npm ci --omit=dev --ignore-scripts --workspace=@sdc/server

FROM node:24-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production
COPY --from=runtime-dependencies /app/node_modules node_modules
COPY --from=build /app/apps/server/dist apps/server/dist
COPY --from=build /app/apps/mobile/dist apps/mobile/dist
USER node
EXPOSE 8080 8443 8883
# With HTTPS_PORT, PORT only redirects, and the certificate does not name the loopback address.
HEALTHCHECK CMD ["node", "-e", "const { HTTPS_PORT, PORT } = process.env; require(HTTPS_PORT ? 'https' : 'http').get({ host: '127.0.0.1', port: HTTPS_PORT || PORT || 8080, path: '/api/health', rejectUnauthorized: false }, ({ statusCode }) => process.exit(statusCode === 200 ? 0 : 1))"]
CMD ["node", "--max-semi-space-size=16", "apps/server/dist/main.js"]
