import { bothLanguages } from "./bothLanguages";

export const photosTexts = bothLanguages(
  {
    camera: "Camera",
    library: "Library",
    count: "{{attached}} of {{limit}} photos",
    numbered: "Photo {{number}} of {{total}}",
    preparing: "Preparing photo {{number}} of {{total}}",
    unusable: "Photo {{number}} of {{total}} cannot be sent",
    notLoaded: "Photo {{number}} of {{total}} could not be loaded",
    remove: "Remove photo {{number}}",
    dismiss: "Dismiss: {{text}}",
    full: "You can send {{limit}} photos at a time. Remove one, or send more afterwards.",
    leftOut_one: "You can send {{limit}} photos at a time, so {{count}} was left out.",
    leftOut_other: "You can send {{limit}} photos at a time, so {{count}} were left out.",
    unnamed: "A file",
    fault: {
      unreadable: "{{name}} could not be opened as a photo.",
      too_large: "{{name}} is over 10 MB even when compressed.",
      disk_full: "{{name}} could not be saved, because the device is full. Free up space and try again.",
      missing: "{{name}} is no longer on this device.",
    },
    problem: {
      no_camera: "No camera was found on this device. Choose photos from the library instead.",
      disk_full: "The device is full. Free up space and try again.",
      failed: "The photos could not be fetched. Try again.",
    },
    denied: {
      camera: {
        title: "Allow the camera",
        text: "To take a photo of the fault, allow the app to use the camera in Settings. You can still write, and choose photos from the library.",
      },
      library: {
        title: "Allow access to photos",
        text: "To choose photos of the fault, allow the app access in Settings. You can still write, and use the camera.",
      },
      openSettings: "Open settings",
      notNow: "Not now",
    },
    viewer: {
      previous: "Previous photo",
      next: "Next photo",
      zoomIn: "Zoom in",
      zoomOut: "Zoom out",
      unavailable: "The photo could not be loaded in full size.",
    },
  },
  {
    camera: "Kamera",
    library: "Bibliotek",
    count: "{{attached}} av {{limit}} bilder",
    numbered: "Bilde {{number}} av {{total}}",
    preparing: "Klargjør bilde {{number}} av {{total}}",
    unusable: "Bilde {{number}} av {{total}} kan ikke sendes",
    notLoaded: "Bilde {{number}} av {{total}} kunne ikke lastes",
    remove: "Fjern bilde {{number}}",
    dismiss: "Skjul: {{text}}",
    full: "Du kan sende {{limit}} bilder om gangen. Fjern ett, eller send flere etterpå.",
    leftOut_one: "Du kan sende {{limit}} bilder om gangen, så {{count}} ble ikke med.",
    leftOut_other: "Du kan sende {{limit}} bilder om gangen, så {{count}} ble ikke med.",
    unnamed: "En fil",
    fault: {
      unreadable: "{{name}} kunne ikke åpnes som bilde.",
      too_large: "{{name}} er over 10 MB selv etter komprimering.",
      disk_full: "{{name}} ble ikke lagret, fordi enheten er full. Frigjør plass og prøv igjen.",
      missing: "{{name}} finnes ikke lenger på enheten.",
    },
    problem: {
      no_camera: "Fant ikke noe kamera på enheten. Velg bilder fra biblioteket i stedet.",
      disk_full: "Enheten er full. Frigjør plass og prøv igjen.",
      failed: "Fikk ikke hentet bildene. Prøv igjen.",
    },
    denied: {
      camera: {
        title: "Gi tilgang til kameraet",
        text: "For å ta bilde av feilen må du gi appen tilgang til kameraet i Innstillinger. Du kan fortsatt skrive og velge bilder fra biblioteket.",
      },
      library: {
        title: "Gi tilgang til bilder",
        text: "For å velge bilder av feilen må du gi appen tilgang i Innstillinger. Du kan fortsatt skrive og bruke kameraet.",
      },
      openSettings: "Åpne innstillinger",
      notNow: "Ikke nå",
    },
    viewer: {
      previous: "Forrige bilde",
      next: "Neste bilde",
      zoomIn: "Zoom inn",
      zoomOut: "Zoom ut",
      unavailable: "Bildet kunne ikke lastes i full størrelse.",
    },
  },
);
