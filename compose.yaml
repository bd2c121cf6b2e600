name: smart-device-control

services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      BACKUP_DIRECTORY: /var/lib/backups
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?set it in .env}@database/smart_device_control
      HOST: 0.0.0.0
      PORT: 8080
      HTTPS_PORT: 8443
      MQTT_PORT: 8883
      MQTT_PUBLIC_PORT: 443
      PUBLIC_URL: ${PUBLIC_URL:?set it in .env to an https URL}
    ports:
      - '443:8443'
      - '8883:8883'
    volumes:
      - /etc/smart-device-control:/etc/smart-device-control:ro
      - backups:/var/lib/backups
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_DB: smart_device_control
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=postgres]
      interval: 5s
      retries: 12

  # Optional; see docs/connector.md.
  connector:
    profiles: [connector]
    build: .
    command: [node, --max-semi-space-size=1, /app/apps/connector/dist/main.js]
    working_dir: /var/lib/connector
    restart: unless-stopped
    env_file:
      - path: connector.env
        required: false
    # Matter needs the home network's multicast and IPv6.
    network_mode: host
    volumes:
      - connector:/var/lib/connector
    # The image's check is for the server.
    healthcheck:
      disable: true

volumes:
  backups:
  connector:
  database:
