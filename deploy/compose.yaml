# Settings come from deploy/.env: see docs/operating.md.
name: complaint-tracker

services:
  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    stop_grace_period: 30s
    # Only the host's own TLS proxy can reach it.
    ports: ["127.0.0.1:3000:3000"]
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      SUPPORT_EMAIL: ${SUPPORT_EMAIL:?}
      SECRET: ${SECRET:?}
      OPERATOR_TOKEN: ${OPERATOR_TOKEN:?}
      DATABASE_URL: postgres://tracker@postgres/tracker
      PGPASSWORD: ${POSTGRES_PASSWORD:?}
      TRANSLATE_URL: http://libretranslate:5000
      # Requests from the host arrive from the network's gateway.
      TRUST_PROXY: 172.30.57.1
    volumes: [photos:/data]
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    # An error's detail quotes the row, with its personal data.
    command: [postgres, -c, log_error_verbosity=terse]
    restart: unless-stopped
    environment:
      POSTGRES_USER: tracker
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=tracker]
      interval: 5s
      retries: 12

  # Its first start downloads the language models. Until then, translation answers 503.
  libretranslate:
    image: libretranslate/libretranslate:v1.9.6
    restart: unless-stopped
    environment:
      LT_DISABLE_WEB_UI: "true"
      LT_DISABLE_FILES_TRANSLATION: "true"
    volumes: [models:/home/libretranslate/.local]

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.57.0/24, gateway: 172.30.57.1 }]

volumes:
  photos:
  database:
  models:
