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
# With HTTPS_PORT, PORT answers with a redirect.
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT ?? 8080}/api/health`, { redirect: 'manual' }).then(({ status }) => process.exit(status < 400 ? 0 : 1))"]
CMD ["node", "--max-semi-space-size=16", "apps/server/dist/main.js"]
