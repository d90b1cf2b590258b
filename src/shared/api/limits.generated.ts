// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

/** The limits of each JSON request body, by operation ID and field. */
export const REQUEST_LIMITS = {
  "createAnnouncement": {
    "text": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "createComment": {
    "body": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "createCompletion": {
    "answer": {
      "minLength": 1,
      "maxLength": 200
    },
    "qrPayload": {
      "minLength": 1,
      "maxLength": 500
    },
    "qrSecret": {
      "minLength": 1,
      "maxLength": 40
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "accuracyM": {
      "minimum": 0
    },
    "caption": {
      "maxLength": 500
    }
  },
  "createHunt": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "maxLength": 1000
    }
  },
  "updateHunt": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "maxLength": 1000
    }
  },
  "acceptOrganizerInvitation": {
    "code": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "joinHunt": {
    "joinCode": {
      "minLength": 1,
      "maxLength": 40
    },
    "teamName": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "prepareTeam": {
    "teamName": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "switchTeam": {
    "teamName": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "decideCompletion": {
    "adjustment": {
      "minimum": -1000,
      "maximum": 1000
    },
    "reason": {
      "maxLength": 200
    }
  },
  "creditTask": {
    "reason": {
      "maxLength": 200
    }
  },
  "createReward": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "maxLength": 1000
    },
    "thresholdPoints": {
      "minimum": 1,
      "maximum": 200000
    },
    "topRank": {
      "minimum": 1,
      "maximum": 5000
    }
  },
  "updateReward": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "maxLength": 1000
    },
    "thresholdPoints": {
      "minimum": 1,
      "maximum": 200000
    },
    "topRank": {
      "minimum": 1,
      "maximum": 5000
    }
  },
  "renamePlayer": {
    "displayName": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "setPlayerRemoved": {
    "reason": {
      "maxLength": 200
    }
  },
  "setDisqualified": {
    "reason": {
      "maxLength": 200
    }
  },
  "renameTeam": {
    "teamName": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "updateJoiningRules": {
    "maxTeamSize": {
      "minimum": 1,
      "maximum": 5000
    }
  },
  "delayStart": {
    "text": {
      "minLength": 1,
      "maxLength": 200
    },
    "minutes": {
      "minimum": 1,
      "maximum": 1440
    }
  },
  "extendHunt": {
    "text": {
      "minLength": 1,
      "maxLength": 200
    },
    "minutes": {
      "minimum": 1,
      "maximum": 1440
    }
  },
  "endHunt": {
    "text": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "createSession": {
    "deviceName": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "restoreAccount": {
    "deviceName": {
      "minLength": 1,
      "maxLength": 80
    },
    "recoveryCode": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "importTasks": {
    "tasks": {
      "minItems": 1,
      "maxItems": 200,
      "items": {
        "title": {
          "minLength": 1,
          "maxLength": 120
        },
        "instructions": {
          "maxLength": 4000
        },
        "points": {
          "minimum": 1,
          "maximum": 1000
        },
        "revealText": {
          "minLength": 1,
          "maxLength": 4000
        },
        "hint": {
          "minLength": 1,
          "maxLength": 500
        },
        "hintCost": {
          "minimum": 0,
          "maximum": 1000
        },
        "choices": {
          "minItems": 2,
          "maxItems": 6,
          "items": {
            "minLength": 1,
            "maxLength": 200
          }
        },
        "question": {
          "minLength": 1,
          "maxLength": 500
        },
        "answers": {
          "minItems": 1,
          "maxItems": 10,
          "items": {
            "minLength": 1,
            "maxLength": 200
          }
        },
        "lat": {
          "minimum": -90,
          "maximum": 90
        },
        "lng": {
          "minimum": -180,
          "maximum": 180
        },
        "radiusM": {
          "minimum": 20,
          "maximum": 500
        }
      }
    }
  },
  "createTask": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "instructions": {
      "maxLength": 4000
    },
    "points": {
      "minimum": 1,
      "maximum": 1000
    },
    "revealText": {
      "minLength": 1,
      "maxLength": 4000
    },
    "hint": {
      "minLength": 1,
      "maxLength": 500
    },
    "hintCost": {
      "minimum": 0,
      "maximum": 1000
    },
    "choices": {
      "minItems": 2,
      "maxItems": 6,
      "items": {
        "minLength": 1,
        "maxLength": 200
      }
    },
    "question": {
      "minLength": 1,
      "maxLength": 500
    },
    "answers": {
      "minItems": 1,
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 200
      }
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "radiusM": {
      "minimum": 20,
      "maximum": 500
    }
  },
  "updateTask": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "instructions": {
      "maxLength": 4000
    },
    "points": {
      "minimum": 1,
      "maximum": 1000
    },
    "revealText": {
      "minLength": 1,
      "maxLength": 4000
    },
    "hint": {
      "minLength": 1,
      "maxLength": 500
    },
    "hintCost": {
      "minimum": 0,
      "maximum": 1000
    },
    "choices": {
      "minItems": 2,
      "maxItems": 6,
      "items": {
        "minLength": 1,
        "maxLength": 200
      }
    },
    "question": {
      "minLength": 1,
      "maxLength": 500
    },
    "answers": {
      "minItems": 1,
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 200
      }
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "radiusM": {
      "minimum": 20,
      "maximum": 500
    }
  },
  "moveTask": {
    "order": {
      "minimum": 0,
      "maximum": 199
    }
  },
  "previewPlay": {
    "actions": {
      "maxItems": 2000,
      "items": {
        "evidence": {
          "answer": {
            "minLength": 1,
            "maxLength": 200
          },
          "qrPayload": {
            "minLength": 1,
            "maxLength": 500
          },
          "qrSecret": {
            "minLength": 1,
            "maxLength": 40
          },
          "lat": {
            "minimum": -90,
            "maximum": 90
          },
          "lng": {
            "minimum": -180,
            "maximum": 180
          },
          "accuracyM": {
            "minimum": 0
          }
        }
      }
    }
  },
  "updateMe": {
    "displayName": {
      "minLength": 1,
      "maxLength": 40
    }
  }
} as const;

/** The limits that belong to no single field: the document's `x-limits`. */
export const API_LIMITS = {
  "tasksPerHunt": 200,
  "participantsPerHunt": 5000,
  "rewardsPerHunt": 20,
  "preparedTeamsPerHunt": 1000,
  "organizersPerHunt": 20,
  "organizerInvitationDays": 7,
  "announcementsPerWindow": 60,
  "announcementWindowMinutes": 10,
  "uploadBytes": 10485760,
  "importBytes": 1048576,
  "uploadPixels": 50000000,
  "imageEdgePixels": 2048,
  "accuracyAllowanceM": 50,
  "liveLeaderboardRows": 50,
  "endReminderMinutes": 15
} as const;
